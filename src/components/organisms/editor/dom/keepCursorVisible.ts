import { EditorView, ViewPlugin } from '@codemirror/view';

/** The keyboard and the key row take height from the editor just after the tap that placed the cursor. */
export const keepCursorVisible = ViewPlugin.define((view) => {
  let previousHeight = view.dom.clientHeight;
  const observer = new ResizeObserver(() => {
    const height = view.dom.clientHeight;
    if (height < previousHeight && view.hasFocus) {
      view.dispatch({ effects: EditorView.scrollIntoView(view.state.selection.main.head, { yMargin: 24 }) });
    }
    previousHeight = height;
  });
  observer.observe(view.dom);
  return { destroy: () => observer.disconnect() };
});
