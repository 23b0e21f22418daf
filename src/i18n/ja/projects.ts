import type { projects as source } from '../en/projects';
import type { Translation } from '../Translation';

export const projects: Translation<typeof source> = {
  title: 'プロジェクト',
  new: '新規作成',
  clone: 'クローン',
  importZip: 'zip を取り込む',
  search: 'プロジェクトを検索',
  noMatches: '「{{query}}」に一致するプロジェクトはありません',
  empty: {
    title: '最初のプロジェクトを作成',
    message: 'テンプレートから始めるか、\n手元のコードを取り込みましょう。',
  },
  menu: { open: '{{name}} の操作', rename: '名前を変更', exportZip: 'zip で書き出す', delete: '削除' },
  rename: {
    title: 'プロジェクト名を変更',
    label: '名前',
    message: '一覧の表示名とフォルダ名が変わります。pubspec.yaml のパッケージ名はそのままです。',
    done: '{{name}} に変更しました',
  },
  delete: {
    title: '{{name}} を削除しますか？',
    message: 'ファイル、ビルド、バックアップが削除され、元に戻せません。署名鍵は残ります。',
    done: '{{name}} を削除しました',
  },
  export: {
    subtitle: 'コードと Git の履歴を含み、ビルド出力は除きます',
    toDownloads: 'ダウンロードに保存',
    share: '共有',
    done: '{{location}} に保存しました',
  },
  exporting: '{{name}} を書き出し中…',
  importing: 'プロジェクトを取り込み中…',
  imported: '{{name}} を取り込みました',
  importFailed: 'zip を取り込めませんでした',
  create: {
    title: '新しいプロジェクト',
    name: 'プロジェクト名',
    nameHint: '英小文字、数字、アンダースコア（例: habit_tracker）',
    organization: '組織 ID',
    organizationHint: 'アプリの ID は {{applicationId}} になります',
    template: 'テンプレート',
    submit: 'プロジェクトを作成',
    caption: 'オフラインでも作成でき、Git も用意されます。',
    busyCaption: 'プロジェクトを作成しています…',
  },
  templates: {
    app: { title: 'アプリ', description: '解説コメント付きのカウンター' },
    game: { title: 'ゲーム', description: '遊んで改造できる小さなゲーム' },
    empty: { title: '空のアプリ', description: '画面がひとつだけの最小構成' },
  },
  uninstallReminder: {
    title: 'コピーを残しておきましょう',
    message:
      'プロジェクトと署名鍵は Pipit の中に保存され、アンインストールすると消えます。ときどき zip の書き出しや Git へのプッシュをして、作った鍵も書き出しておいてください。',
    confirm: 'わかりました',
  },
  nameIssues: {
    required: '入力してください。',
    tooLong: '64 文字以内にしてください。',
    packageNameFormat: '英小文字で始め、a〜z、0〜9、_ だけを使ってください。',
    reservedWord: 'Dart または Android の予約語です。別の名前にしてください。',
    dependencyName: 'Flutter が同じ名前のパッケージを使っています。別の名前にしてください。',
    directoryNameFormat: '文字、数字、空白、ドット、-、_ が使えます。先頭は文字か数字にしてください。',
    organizationFormat: 'com.example のようにドメインを逆順で書きます。各部分は英字で始めてください。',
    organizationKeyword:
      '「in」や「new」など Java・Kotlin の予約語が含まれています。その部分を変えてください。',
    taken: '同じ名前のプロジェクトがすでにあります。',
  },
  errors: {
    notFound: 'このプロジェクトはもうありません。',
    notTrusted: '先に {{name}} を信頼してください。ビルドかプレビューのときに確認します。',
    nameTaken: '{{name}} という名前のプロジェクトがすでにあります。',
    invalidName: '「{{name}}」はプロジェクト名に使えません。',
    creationFailed: 'Flutter がプロジェクトを作成できませんでした。何も追加されていません。\n{{detail}}',
    noPubspec: '{{name}} には pubspec.yaml がなく、Flutter のプロジェクトではありません。',
    invalidFileName: '/ と \\ を含まない 255 バイト以内の名前にしてください。',
    fileExists: 'そのフォルダには {{name}} がすでにあります。',
    moveIntoItself: 'フォルダをそれ自身の中には移動できません。',
  },
};
