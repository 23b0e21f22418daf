import type { setup as source } from '../en/setup';
import type { Translation } from '../Translation';

export const setup: Translation<typeof source> = {
  notificationTitle: 'Pipit をセットアップしています',
  welcome: {
    title: 'Flutter アプリを、\nこの端末で。',
    message: 'パソコンもクラウドも不要。ツールを一度展開すれば、オフラインで使えます。',
  },
  update: {
    title: 'ツールの更新が\nあります。',
    message: 'このバージョンには新しいツールが入っています。プロジェクト、鍵、パッケージはそのまま残ります。',
  },
  checks: {
    processor: 'プロセッサ',
    arm64: '64 ビット Arm',
    notArm64: '{{abi}} · 64 ビット Arm が必要',
    memory: 'メモリ',
    memoryAmple: '{{memoryGb}} GB',
    memoryModest: '{{memoryGb}} GB · 推奨は 8 GB',
    memoryLow: '{{memoryGb}} GB · 4 GB 未満ではビルドに失敗することがあります（推奨 8 GB）',
    storage: 'ストレージ',
    free: '空き {{freeSize}}',
    freeAndNeeded: '空き {{freeSize}} · 必要 {{toolSize}}',
    result: { success: '問題なし', warning: '注意', danger: '要件を満たしていません' },
  },
  start: 'ツールを展開',
  checkAgain: 'もう一度確認',
  failed: 'セットアップできませんでした',
  interrupted: {
    title: 'セットアップが中断されました',
    message: '準備が終わる前に Pipit が終了しました。失われたデータはありません。',
    action: 'セットアップを再開',
  },
  sections: {
    system: 'Git とシェルを展開中',
    flutter: 'Flutter SDK を展開中',
    jdk: 'JDK を展開中',
    androidSdk: 'Android ツールを展開中',
    gradle: 'Gradle を展開中',
  },
  progress: {
    unpacking: '準備しています',
    checkingTools: 'ツールの起動を確認中',
    percent: '{{percent}}%',
    detail: '{{unpackedSize}} / {{totalSize}} · ステップ {{stepNumber}}/{{stepCount}}',
    background: 'ほかのアプリに切り替えても続行します。',
  },
  complete: {
    title: '準備ができました。',
    message: 'ツールがそろいました。アプリの作成、編集、ビルドはオフラインでも使えます。',
    previewNeedsDownload: 'プレビューにはダウンロードが必要',
    previewReady: 'プレビューも使えます',
    installLater: 'あとで「設定」からも追加できます。',
    continuesInBackground: 'ダウンロードはこのまま続きます。',
    action: 'プロジェクトへ進む',
  },
  lowMemory:
    'メモリが {{memoryGb}} GB のため、ビルドに失敗することがあります。先にほかのアプリを閉じてください。',
  blockers: {
    unsupportedProcessor: 'この端末には対応していません',
    secondaryUser: 'メインのユーザーでお使いください',
    payloadMissing: 'ツールが含まれていません',
  },
  errors: {
    unsupportedProcessor:
      'Flutter のツールには、64 ビットの Arm プロセッサと 64 ビット版 Android が必要です。',
    secondaryUser:
      '仕事用プロファイルや追加のユーザーではツールが動きません。端末の所有者としてインストールしてください。',
    payloadMissing: 'ツールなしでビルドされた Pipit です。リリース版を上書きインストールしてください。',
    payloadCorrupt:
      '同梱のツールが壊れています。再試行しても直らない場合は、Pipit をダウンロードし直して上書きインストールしてください。',
    toolFailed: '{{tool}} を起動できませんでした。再試行するか、端末を再起動してください。詳細: {{detail}}',
  },
};
