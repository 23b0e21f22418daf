import type { WorkspacePane } from '@/hooks/useWorkspacePane';
import type { Settings } from '@/services/settings/SettingsService';

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export type Region = WorkspacePane | 'bottomTabs';
export type SizeSetting = 'filesPaneWidth' | 'previewPaneWidth' | 'bottomPaneHeight' | 'previewSplitRatio';

/** A draggable edge, as a frame of zero thickness. Dragging by 1 dp adds `valuePerDp` to the setting. */
export interface Splitter {
  setting: SizeSetting;
  frame: Frame;
  value: number;
  valuePerDp: number;
}

export interface WorkspaceLayout {
  /** A region without a frame is hidden. */
  frames: Partial<Record<Region, Frame>>;
  splitters: Splitter[];
}

interface Size {
  width: number;
  height: number;
}

const MIN_FILES_WIDTH = 180;
const MIN_CODE_WIDTH = 320;
const MIN_PREVIEW_WIDTH = 300;
const MIN_CODE_HEIGHT = 160;
const MIN_BOTTOM_HEIGHT = 120;
const BOTTOM_TABS_HEIGHT = 48;
const SPLIT_RATIO_RANGE = { min: 0.2, max: 0.8 };

/** `min` wins when the range is empty. */
function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

export function layOutSinglePane(size: Size, pane: WorkspacePane): WorkspaceLayout {
  return { frames: { [pane]: { left: 0, top: 0, ...size } }, splitters: [] };
}

export function layOutPreviewBelowCode({ width, height }: Size, previewSplitRatio: number): WorkspaceLayout {
  const ratio = clamp(previewSplitRatio, SPLIT_RATIO_RANGE.min, SPLIT_RATIO_RANGE.max);
  const codeHeight = Math.round(height * (1 - ratio));
  const edge = { left: 0, top: codeHeight, width, height: 0 };
  return {
    frames: {
      code: { ...edge, top: 0, height: codeHeight },
      preview: { ...edge, height: height - codeHeight },
    },
    splitters: [{ setting: 'previewSplitRatio', frame: edge, value: ratio, valuePerDp: -1 / height }],
  };
}

/** Files, code and preview side by side, with the terminal or the problems below the code. */
export function layOutTablet(
  { width, height }: Size,
  settings: Settings,
  bottomPane: WorkspacePane,
): WorkspaceLayout {
  const { isFilesPaneOpen, isPreviewPaneOpen, isBottomPaneOpen } = settings;
  const sideWidth = width - MIN_CODE_WIDTH;
  const filesWidth = isFilesPaneOpen
    ? clamp(settings.filesPaneWidth, MIN_FILES_WIDTH, sideWidth - (isPreviewPaneOpen ? MIN_PREVIEW_WIDTH : 0))
    : 0;
  const previewWidth = isPreviewPaneOpen
    ? clamp(settings.previewPaneWidth, MIN_PREVIEW_WIDTH, sideWidth - filesWidth)
    : 0;
  const bottomHeight = isBottomPaneOpen
    ? clamp(settings.bottomPaneHeight, MIN_BOTTOM_HEIGHT, height - MIN_CODE_HEIGHT)
    : 0;

  const code = {
    left: filesWidth,
    top: 0,
    width: width - filesWidth - previewWidth,
    height: height - bottomHeight,
  };
  const { frames, splitters }: WorkspaceLayout = { frames: { code }, splitters: [] };
  if (isFilesPaneOpen) {
    frames.files = { left: 0, top: 0, width: filesWidth, height };
    const frame = { left: filesWidth, top: 0, width: 0, height };
    splitters.push({ setting: 'filesPaneWidth', frame, value: filesWidth, valuePerDp: 1 });
  }
  if (isPreviewPaneOpen) {
    frames.preview = { left: width - previewWidth, top: 0, width: previewWidth, height };
    const frame = { ...frames.preview, width: 0 };
    splitters.push({ setting: 'previewPaneWidth', frame, value: previewWidth, valuePerDp: -1 });
  }
  if (isBottomPaneOpen) {
    const frame = { ...code, top: code.height, height: 0 };
    frames.bottomTabs = { ...frame, height: BOTTOM_TABS_HEIGHT };
    frames[bottomPane] = {
      ...frame,
      top: frame.top + BOTTOM_TABS_HEIGHT,
      height: bottomHeight - BOTTOM_TABS_HEIGHT,
    };
    splitters.push({ setting: 'bottomPaneHeight', frame, value: bottomHeight, valuePerDp: -1 });
  }
  return { frames, splitters };
}
