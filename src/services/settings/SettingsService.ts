import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Language } from '@/i18n/createI18n';
import type { Platform } from '@/platform/Platform';

const STORAGE_KEY = 'settings';

export const FONT_SIZE_RANGE = { min: 10, max: 28 };

// A missing or unreadable field takes its default, so adding a setting needs no migration.
const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  locale: z.enum(['system', 'en', 'ja']).catch('system'),
  fontSize: z.int().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max).catch(13),
  isWordWrapEnabled: z.boolean().catch(false),
  previewPlacement: z.enum(['split', 'tab']).catch('split'),
  isFilesPaneOpen: z.boolean().catch(true),
  isPreviewPaneOpen: z.boolean().catch(true),
  isBottomPaneOpen: z.boolean().catch(true),
  /** Sizes in dp of the tablet workspace's panes, as dragged. The layout clamps them to the window. */
  filesPaneWidth: z.number().catch(260),
  previewPaneWidth: z.number().catch(380),
  bottomPaneHeight: z.number().catch(260),
  /** The share of the phone workspace's height that the preview takes below the code. */
  previewSplitRatio: z.number().catch(0.48),
  hasSeenUninstallReminder: z.boolean().catch(false),
  hasSeenHandoffExplanation: z.boolean().catch(false),
  /** The id of the app that Open APK uses without asking. */
  rememberedFileManager: z.string().nullable().catch(null),
  /** The payload whose tools passed Setup's closing check. */
  checkedPayloadId: z.string().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsService {
  readonly store = createStore<Settings>(() => settingsSchema.parse({}));

  constructor(private readonly platform: Pick<Platform, 'config' | 'preferenceStore'>) {}

  async initialize(): Promise<void> {
    const storedJson = await this.platform.preferenceStore.getItem(STORAGE_KEY);
    if (storedJson !== null) this.store.setState(settingsSchema.parse(JSON.parse(storedJson)));
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    this.store.setState(changes);
    await this.platform.preferenceStore.setItem(STORAGE_KEY, JSON.stringify(this.store.getState()));
  }

  getLanguage(): Language {
    const { locale } = this.store.getState();
    if (locale !== 'system') return locale;
    return this.platform.config.systemLanguages.find((code) => code === 'en' || code === 'ja') ?? 'en';
  }
}
