import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Dates and durations in the interface language. */
export function useFormatters() {
  const { t } = useTranslation();
  return useMemo(() => createFormatters(t), [t]);
}

function createFormatters(t: TFunction) {
  const formatTime = (date: Date) => format(date, 'H:mm');
  const formatDate = (date: Date) => format(date, t('time.datePattern'));

  /** `Today`, `Yesterday`, `Jan 8` or `Jan 8, 2025`. */
  function formatDay(date: Date): string {
    if (isToday(date)) return t('time.today');
    if (isYesterday(date)) return t('time.yesterday');
    return isThisYear(date) ? format(date, t('time.dayPattern')) : formatDate(date);
  }

  /** `Just now`, `2 min ago`, `3 h ago`, then as `formatDay`. */
  function formatRelativeTime(date: Date): string {
    const minutes = differenceInMinutes(new Date(), date);
    if (minutes < 1) return t('time.justNow');
    if (minutes < 60) return t('time.minutesAgo', { minutes });
    return isToday(date) ? t('time.hoursAgo', { hours: Math.floor(minutes / 60) }) : formatDay(date);
  }

  /** `0.4 s`, `14 s` or `1 min 54 s`. */
  function formatDuration(durationMs: number): string {
    if (durationMs < 9950) return t('time.seconds', { seconds: (durationMs / 1000).toFixed(1) });
    const seconds = Math.round(durationMs / 1000);
    if (seconds < 60) return t('time.seconds', { seconds });
    return t('time.minutesAndSeconds', { minutes: Math.floor(seconds / 60), seconds: seconds % 60 });
  }

  const formatDayAndTime = (date: Date) => `${formatDay(date)} ${formatTime(date)}`;
  return { formatTime, formatDate, formatDay, formatDayAndTime, formatRelativeTime, formatDuration };
}
