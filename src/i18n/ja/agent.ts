import type { agent as source } from '../en/agent';
import type { Translation } from '../Translation';

export const agent: Translation<typeof source> = {
  title: 'エージェント接続',
  status: {
    label: '接続の状態',
    off: 'オフ',
    offDetail: 'この端末のターミナルアプリで動く AI エージェントに、作業を任せられます。',
    listening: '待機中',
    listeningDetail: 'ポート {{port}} で接続を待っています',
    connected: '接続中',
    connectedDetail: '{{client}} が接続しています',
  },
  connection: {
    label: '接続を許可',
    hint: '切断するか終了するまで有効',
    replacesOther: '{{name}} の接続は切断されます',
    failed: 'オンにできませんでした',
    openSettings: '通知の設定を開く',
  },
  changes: {
    label: '変更を許可',
    offHint: '読み取りとプレビューのみ',
    onHint: '編集、コミット、プッシュ、コードの実行ができます',
    confirmTitle: 'エージェントに変更を許可しますか？',
    confirmMessage:
      'ファイルの編集、コミット、プッシュ、プロジェクトのコードの実行ができるようになります。そのコードは Pipit と同じ権限で動き、ほかのプロジェクトや鍵にもアクセスできます。切断するとオフに戻ります。',
  },
  untrusted: {
    message:
      'このプロジェクトをまだ信頼していないため、エージェントはプレビューやコマンドの実行ができません。',
    action: 'このプロジェクトを信頼する',
  },
  tabs: { label: '表示する内容', setup: '接続設定', activity: 'アクティビティ' },
  port: {
    label: 'ポート',
    localHint: 'この端末内のみ',
    lockedHint: 'オフにすると変更できます',
    change: 'ポートを変更',
    hint: '変更後はエージェント側の設定も更新してください。',
    save: '保存',
  },
  token: {
    label: 'トークン',
    copy: 'トークンをコピー',
    copied: 'トークンをコピーしました',
    regenerate: 'トークンを再生成',
    regenerateTitle: 'トークンを再生成しますか？',
    regenerateMessage: '接続中のエージェントは切断され、再接続には新しいトークンが必要になります。',
    regenerateConfirm: '再生成',
    regenerated: '新しいトークンを作成しました',
  },
  configuration: {
    title: 'クライアントの設定',
    copy: '設定をコピー',
    copied: 'トークンを含めてコピーしました',
    formats: { json: 'JSON', toml: 'Codex', command: 'Claude Code' },
    hints: {
      json: 'エージェントの MCP 設定に追加します。コピーにはトークンが含まれます。',
      toml: '~/.codex/config.toml に追加します。コピーにはトークンが含まれます。',
      command: 'ターミナルアプリで実行します。コピーにはトークンが含まれます。',
    },
  },
  access: {
    title: 'コードは Pipit の権限で動きます',
    message:
      'エージェントのツールが扱えるのは、このプロジェクトの中だけです。ただし、プレビュー、テスト、スクリプトとして実行されるコードは、ほかのプロジェクトや鍵など、Pipit が扱えるすべてにアクセスできます。',
  },
  activity: {
    emptyTitle: 'まだ何もありません',
    emptyMessage: 'エージェントの操作がここに順次表示されます。',
    clear: 'アクティビティを消去',
    arguments: '引数',
    result: '結果',
    statuses: { running: '実行中', succeeded: '完了', failed: '失敗', refused: '拒否', cancelled: '中止' },
  },
  notification: {
    title: '{{project}} のエージェント接続がオンです',
    hold: '{{project}} のエージェント接続を維持しています',
    disconnect: '切断',
  },
  errors: {
    notificationsDenied:
      '接続を許可している間は通知を表示する必要があります。通知を許可してから、もう一度お試しください。',
    portInUse: 'ポート {{port}} はほかのアプリが使用しています。',
    invalidPort: '{{min}}〜{{max}} の数字を入力してください。',
  },
};
