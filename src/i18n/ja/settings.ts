import type { settings as source } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof source> = {
  theme: { title: 'テーマ', system: 'システム', light: 'ライト', dark: 'ダーク' },
  locale: { title: '言語', system: 'システム', en: 'English', ja: '日本語' },
  fontSize: '文字サイズ',
  wordWrap: '長い行を折り返す',
  fileManager: { title: 'APK を開くアプリ', subtitle: '選んだアプリで開きます', reset: '解除' },
  components: {
    title: '追加コンポーネント',
    introduction: '公式の配布元から一度だけダウンロードして検証します。以降はオフラインで使えます。',
    debugEngine: { name: 'デバッグエンジン', purpose: 'プレビュー用' },
    webPreview: { name: 'Web プレビュー', purpose: 'Web で実行' },
    commonPlugins: { name: '定番プラグイン', purpose: 'http など' },
    codeGeneration: { name: 'コード生成', purpose: 'freezed など' },
    installed: '追加済み',
    downloading: '{{name}}をダウンロード中',
    unpacking: '検証して展開しています',
    paused: '{{percent}}% で一時停止中',
    unavailable: 'このビルドの Pipit では使えません',
    offline: 'オフラインです。追加するにはインターネット接続が必要です。',
    installDone: '{{name}}を追加しました',
    failures: {
      stopped: '途中で止まりました',
      damaged: 'ファイルが壊れています',
      diskFull: '空き容量がありません',
    },
    actions: { install: '追加', resume: '再開', retry: '再試行' },
    actionLabels: {
      install: '{{name}}を追加',
      resume: '{{name}}のダウンロードを再開',
      retry: '{{name}}の追加を再試行',
      cancel: '{{name}}のダウンロードを中止',
    },
    removal: {
      title: '{{name}}を削除しますか？',
      archive: 'もう一度追加するにはインターネット接続が必要です。',
      packages:
        'プロジェクトで使用中のパッケージは残ります。それ以外を追加し直すにはインターネット接続が必要です。',
      confirm: '削除',
      discard: 'ダウンロードを破棄',
      done: '{{name}}を削除しました',
    },
  },
  storage: {
    title: 'ストレージ',
    summary: '使用 {{usedSize}} · 空き {{freeSize}}',
    categories: {
      tools: 'ツール',
      projects: 'プロジェクト',
      buildCaches: 'ビルドキャッシュ',
      builds: 'ビルド履歴',
      packages: '取得したパッケージ',
    },
    clear: {
      action: 'ビルドキャッシュを消去',
      title: 'キャッシュを消去しますか？',
      message:
        '各プロジェクトの build フォルダを削除して {{size}} を空けます。コードとビルド履歴は残りますが、次のビルドには時間がかかります。',
      confirm: '消去',
      done: '{{size}} を空けました',
    },
  },
  about: {
    title: 'Pipit について',
    appName: 'Pipit',
    version: 'バージョン {{version}}',
    privacyTitle: 'データは収集しません',
    privacyMessage:
      'アカウント、利用状況の分析、広告はありません。通信するのは、パッケージやコンポーネントの取得と、ご自身で指定したサーバーへの接続だけです。',
    tools: '同梱ツール',
    copyVersions: 'バージョンをコピー',
  },
  licenses: { title: 'ライセンス' },
  errors: {
    componentUnlocked: 'このビルドの Pipit では{{name}}を使えません。',
    checksumMismatch: 'チェックサムが一致しないため、追加しませんでした。もう一度お試しください。',
    packagesFailed: 'パッケージを取得できませんでした。詳細: {{detail}}',
    cachesInUse: 'ビルドまたはプレビューがキャッシュを使用中です。終了してからやり直してください。',
  },
};
