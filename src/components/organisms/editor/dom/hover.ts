import type { Extension } from '@codemirror/state';
import { hoverTooltip } from '@codemirror/view';

import type { HoverInfo } from '@/services/editor/viewProtocol';

import type { HostLink } from './viewOptions';

/** For a mouse. On touch, the cursor toolbar shows the same card. */
export function createHover(host: HostLink): Extension {
  return hoverTooltip(
    async (view, offset) => {
      // A tap also sends mouse events.
      if (!window.matchMedia('(any-hover: hover)').matches) return null;
      const info = await host.sendRequest({ type: 'hover', offset });
      const word = view.state.wordAt(offset);
      if (!info || !word) return null;
      return { pos: word.from, end: word.to, above: true, create: () => ({ dom: createInfoCard(info) }) };
    },
    { hideOnChange: true, hoverTime: 600 },
  );
}

/** Documentation comes from the project and its packages, so it is set as text and never parsed as HTML. */
export function createInfoCard({ signature, documentation }: HoverInfo): HTMLElement {
  const card = createTextElement('div', 'cm-infoCard', '');
  card.role = 'tooltip';
  if (signature) card.append(createTextElement('div', 'cm-infoCard-signature', signature));
  if (documentation) card.append(createTextElement('div', 'cm-infoCard-documentation', documentation));
  return card;
}

export function createTextElement(tagName: 'div' | 'button', className: string, text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { className, textContent: text });
}
