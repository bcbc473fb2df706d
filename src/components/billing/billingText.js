import { i18n } from '~/global/i18n';

export function formatPrice(cents, currency) {
    return new Intl.NumberFormat(i18n.language, { style: 'currency', currency }).format(cents / 100);
}

export function formatProduct({ gb, months }) {
    return i18n.t('billing:product', { gb, count: months });
}
