import type { handoff as source } from '../en/handoff';
import type { Translation } from '../Translation';

export const handoff: Translation<typeof source> = {
  systemFiles: 'ファイル',
  exporting: '{{fileName}} を保存しています',
  exported: '{{location}} に保存しました',
  choice: {
    title: '開くアプリを選択',
    systemFilesHint: '{{directory}} にコピーを保存して開きます',
    viewerHint: 'APK を直接開きます',
    remember: '次回から同じアプリを使う',
  },
  steps: {
    title: 'インストールの手順',
    subtitle: '続きはファイルマネージャーで。',
    systemFiles: { title: '1. APK をタップ', detail: '{{directory}}/{{fileName}}' },
    viewer: { title: '1. インストールを選択', detail: '{{appName}} で {{fileName}} が開きます' },
    allow: {
      title: '2. 確認が出たら提供元を許可',
      detail: '「設定」で「{{appName}}」からのインストールを許可します。初回だけ必要です。',
    },
    install: {
      title: '3. 「インストール」をタップ',
      detail: 'Play プロテクトの警告が出たら、「詳細」からインストールを続けます。',
    },
    open: '「{{appName}}」を開く',
  },
  noFileManager: {
    message: 'ファイルマネージャーをインストールしてやり直すか、APK を別の場所へ送ってください。',
    export: 'ダウンロードに保存',
    share: '共有',
  },
  artifactMissing: {
    message: 'このビルドのファイルは端末に残っていません。もう一度ビルドすると作り直せます。',
    buildAgain: 'もう一度ビルド',
  },
  errors: {
    noFileManager: 'ファイルマネージャーが見つかりません',
    artifactMissing: 'ファイルが見つかりません',
  },
};
