import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';

import { getLocalPart } from '~/global/addresses';

import { i18n } from './index';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const DAYS_PER_WEEK = 7;
const MAX_DISPLAYED_COUNT = 99;

/** "9:24" */
export function formatTime(date) {
    return format(date, 'H:mm');
}

/** "4 Jan", or "4 Jan 2025" outside the current year. */
export function formatDate(date, now = Date.now()) {
    return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "4 Jan 2025, 9:24" */
export function formatDateTime(date) {
    return format(date, 'd MMM yyyy, H:mm');
}

/** The timestamp of a list row: "9:24", "Yesterday", "Thu" or "4 Jan". */
export function formatListTime(date, now = Date.now()) {
    const ageInDays = differenceInCalendarDays(now, date);
    if (ageInDays === 0) {
        return formatTime(date);
    }
    if (ageInDays === 1) {
        return i18n.t('dates.yesterday');
    }
    return ageInDays > 1 && ageInDays < DAYS_PER_WEEK ? format(date, 'EEE') : formatDate(date, now);
}

/** The label of a day separator: "Today", "Yesterday" or "Friday 15 January". */
export function formatDay(date, now = Date.now()) {
    const ageInDays = differenceInCalendarDays(now, date);
    if (ageInDays === 0) {
        return i18n.t('dates.today');
    }
    if (ageInDays === 1) {
        return i18n.t('dates.yesterday');
    }
    return format(date, isSameYear(date, now) ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

/** The time until `date` in its largest unit: "3 hours". */
export function formatTimeLeft(date, now = Date.now()) {
    return formatDistanceStrict(date, now);
}

/** "0:42" or "1:02:03" */
export function formatDuration(durationSeconds) {
    const totalSeconds = Math.max(0, Math.round(durationSeconds));
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = String(totalSeconds % 60).padStart(2, '0');

    return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** "184 KB" or "2.4 MB", in multiples of 1024. */
export function formatBytes(byteCount) {
    let value = byteCount;
    let unitIndex = 0;
    while (Math.round(value) >= 1024 && unitIndex < BYTE_UNITS.length - 1) {
        value /= 1024;
        unitIndex += 1;
    }
    return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** "7", or "99+" for a larger count than a badge holds. */
export function formatCount(count) {
    return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** Up to two initials of a name, or of an address's local part. */
export function formatInitials(nameOrAddress) {
    const words = getLocalPart(nameOrAddress).match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? ['?'];
    const initials = words.slice(0, 2).map(word => [...word][0].toUpperCase());

    // Adjacent Arabic letters are drawn as one word, unless a zero-width non-joiner separates them.
    return initials.join(/[\u0600-\u06ff]/.test(initials[0]) ? '\u200C' : '');
}
