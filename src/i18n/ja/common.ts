import type { common as source } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof source> = {
  copied: 'コピーしました',
  loadFailed: '読み込めませんでした',
  tabs: { projects: 'プロジェクト', builds: 'ビルド', keys: '鍵', settings: '設定' },
  channels: { builds: 'ビルドの完了', agent: 'エージェント接続' },
  crash: {
    title: '問題が発生しました',
    message: 'プロジェクトと鍵は端末に残っています。もう一度試すか、Pipit を開き直してください。',
  },
  notFound: {
    title: '見つかりません',
    message: '削除または移動された可能性があります。',
    action: 'プロジェクト一覧へ',
  },
  trust: {
    title: '{{name}} を信頼しますか？',
    message:
      'コードとビルドスクリプトは Pipit と同じ権限で動き、ほかのプロジェクトや鍵にもアクセスできます。入手元が確かな場合にだけ続けてください。',
    confirm: '信頼して続ける',
  },
  discard: { title: '入力内容を破棄しますか？', confirm: '破棄', cancel: '入力を続ける' },
  appChoice: {
    title: 'どのアプリを開きますか？',
    subtitle: 'プレビューとビルドの対象になります。',
    root: '最上位のフォルダ',
  },
  time: {
    datePattern: 'yyyy年M月d日',
    dayPattern: 'M月d日',
    today: '今日',
    yesterday: '昨日',
    justNow: 'たった今',
    minutesAgo: '{{minutes}}分前',
    hoursAgo: '{{hours}}時間前',
    seconds: '{{seconds}}秒',
    minutesAndSeconds: '{{minutes}}分{{seconds}}秒',
  },
  errors: {
    offline: 'オフラインです。{{resource}} の取得にはインターネット接続が必要です',
    insufficientStorage: '空き容量が足りません。あと {{shortfallBytes}} 空けてからやり直してください。',
    cancelled: 'キャンセルしました。',
    timeout: '{{tool}} に時間がかかりすぎたため中止しました。もう一度お試しください。',
    toolUnavailable: 'この端末では {{tool}} を使えません。',
    outputTooLarge: '{{tool}} の出力が多すぎて表示できません。',
    unknown: 'うまくいきませんでした。詳細: {{detail}}',
  },
  platformErrors: {
    notFound: 'そのファイルはもうありません。',
    alreadyExists: '同じ名前のファイルがすでにあります。',
    permissionDenied: 'そのファイルへのアクセスが許可されていません。',
    diskFull: 'ストレージがいっぱいです。空きを作ってからやり直してください。',
    invalidEncoding: 'UTF-8 のテキストではありません。UTF-8 で保存し直してください。',
    spawnFailed: 'ツールを起動できませんでした。Pipit を開き直してください。',
    archiveCorrupt: 'zip が壊れているか、zip ファイルではありません。',
    archiveEncrypted: 'パスワード付きの zip は開けません。パスワードなしで作り直してください。',
    archiveUnsafePath: 'プロジェクトの外にファイルを書き込もうとする zip のため、開きませんでした。',
    downloadFailed: 'ダウンロードが止まりました。接続を確認してやり直してください。',
    activityNotFound: '開けるアプリがこの端末にありません。',
  },
};
