import type { AnnotationErrorCode } from '@/services/annotations/AnnotationError';

export const annotate = {
  title: 'Annotate',
  saved: 'Saved annotations',
  openPreview: 'Go to the preview',
  empty: {
    title: 'No annotations yet',
    message: 'Run the preview and tap the pen to freeze the screen. Then circle what should change.',
  },
  canvas: 'Screenshot of the app',
  drawHint: { title: 'Circle what should change', message: 'Draw around it or tap it, then add a note.' },
  pickWidget: 'Circle a widget by name',
  note: {
    title: 'Note {{number}}',
    label: 'What should change?',
    save: 'Save',
    add: 'Add a note',
    delete: 'Delete note {{number}}',
  },
  noWidget: 'No widget from your code here',
  markCount_one: '{{count}} note',
  markCount_other: '{{count}} notes',
  shareImage: 'Share image',
  promptSubtitle: 'Paste it with the image.',
  delete: {
    action: 'Delete',
    label: 'Delete {{name}}',
    title: 'Delete this annotation?',
    message: 'The screenshot and its notes are deleted for good.',
    done: 'Annotation deleted',
  },
  prompt: {
    introduction:
      'Make these changes to my Flutter app {{name}}. Each number matches a circle in the attached screenshot. Paths are relative to the project root.',
    noNote: '(No note. See the circle in the screenshot.)',
    widgets: 'Widgets in the circle:',
    noWidgets: "No widget from the project's code is in the circle.",
  },
  errors: {
    tooManyMarks: 'A screenshot holds up to {{limit}} circles. Delete one, or take a new screenshot.',
    previewHidden: 'The preview is not on screen. Show it and try again.',
  } satisfies Record<AnnotationErrorCode, string>,
} as const;
