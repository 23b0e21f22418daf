import type { ui as source } from '../en/ui';
import type { Translation } from '../Translation';

export const ui: Translation<typeof source> = {
  back: '戻る',
  cancel: 'キャンセル',
  clear: 'クリア',
  close: '閉じる',
  copy: 'コピー',
  decrease: '{{label}}を減らす',
  dismiss: '非表示にする',
  hidePassword: 'パスワードを隠す',
  increase: '{{label}}を増やす',
  loading: '読み込み中',
  ok: 'OK',
  retry: '再試行',
  showPassword: 'パスワードを表示',
  typeToConfirm: '確認のため「{{text}}」と入力してください',
};
