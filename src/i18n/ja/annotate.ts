import type { annotate as source } from '../en/annotate';
import type { Translation } from '../Translation';

export const annotate: Translation<typeof source> = {
  title: '注釈',
  saved: '保存した注釈',
  openPreview: 'プレビューへ',
  empty: {
    title: '注釈はまだありません',
    message: 'プレビューを実行してペンをタップすると、画面が静止します。変えたい場所を丸で囲みましょう。',
  },
  canvas: 'アプリのスクリーンショット',
  drawHint: { title: '変えたい場所を丸で囲む', message: 'タップでもメモを追加できます。' },
  pickWidget: 'ウィジェットを名前で選ぶ',
  note: {
    title: 'メモ {{number}}',
    label: 'どう変えたいですか？',
    save: '保存',
    add: 'メモを追加',
    delete: 'メモ {{number}} を削除',
  },
  noWidget: 'プロジェクトのウィジェットはありません',
  markCount_other: 'メモ {{count}} 件',
  shareImage: '画像を共有',
  promptSubtitle: '画像と一緒に AI に渡します。',
  delete: {
    action: '削除',
    label: '{{name}} を削除',
    title: 'この注釈を削除しますか？',
    message: 'スクリーンショットとメモは元に戻せません。',
    done: '注釈を削除しました',
  },
  prompt: {
    introduction:
      'Flutter アプリ {{name}} に次の変更を加えてください。番号は添付のスクリーンショットの丸に対応します。パスはプロジェクトのルートからの相対パスです。',
    noNote: '（メモなし。スクリーンショットの丸を参照してください）',
    widgets: '丸の中のウィジェット:',
    noWidgets: '丸の中にプロジェクトのコードのウィジェットはありません。',
  },
  errors: {
    tooManyMarks: '丸は 1 枚につき {{limit}} 個までです。どれかを削除するか、撮り直してください。',
    previewHidden: 'プレビューが表示されていません。表示してからもう一度お試しください。',
  },
};
