import {
  closeSearchPanel,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { EditorState, Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import { MAX_MATCH_COUNT, type SearchRequest, type SearchResult } from '@/services/editor/viewProtocol';

import type { HostLink } from './viewOptions';

/** The find bar is native. CodeMirror highlights matches only while a panel is open, so it gets an empty one. */
export function createSearch(host: HostLink): Extension {
  return [
    search({
      createPanel: () => ({ dom: document.createElement('div') }),
      scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: 'center' }),
    }),
    EditorView.updateListener.of(({ state, startState, docChanged, selectionSet }) => {
      const hasNewQuery = getSearchQuery(state) !== getSearchQuery(startState);
      if (searchPanelOpen(state) && (docChanged || selectionSet || hasNewQuery)) {
        host.sendMessage({ type: 'searchResult', result: countMatches(state) });
      }
    }),
  ];
}

export function applySearchRequest(
  view: EditorView,
  request: SearchRequest | null,
  { selectsMatch }: { selectsMatch: boolean },
): void {
  if (!request) {
    closeSearchPanel(view);
    return;
  }
  const query = new SearchQuery({ ...request, literal: !request.regexp });
  openSearchPanel(view);
  view.dispatch({ effects: setSearchQuery.of(query) });
  if (selectsMatch && query.valid) selectNearestMatch(view, query);
}

function selectNearestMatch(view: EditorView, query: SearchQuery): void {
  const following = query.getCursor(view.state, view.state.selection.main.from).next();
  const match = following.done ? query.getCursor(view.state).next() : following;
  if (match.done) return;
  const { from, to } = match.value;
  view.dispatch({
    selection: { anchor: from, head: to },
    effects: EditorView.scrollIntoView(from, { y: 'center' }),
    userEvent: 'select.search',
  });
}

function countMatches(state: EditorState): SearchResult {
  const query = getSearchQuery(state);
  const result = { matchCount: 0, matchNumber: 0 };
  if (!query.valid) return result;
  const { from, to } = state.selection.main;
  const cursor = query.getCursor(state);
  for (let match = cursor.next(); !match.done && result.matchCount < MAX_MATCH_COUNT; match = cursor.next()) {
    result.matchCount++;
    if (match.value.from === from && match.value.to === to) result.matchNumber = result.matchCount;
  }
  return result;
}
