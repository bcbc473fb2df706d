// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import aliases from './en/aliases.json';
import auth from './en/auth.json';
import billing from './en/billing.json';
import chat from './en/chat.json';
import common from './en/common.json';
import compose from './en/compose.json';
import contacts from './en/contacts.json';
import exportStrings from './en/export.json';
import files from './en/files.json';
import groups from './en/groups.json';
import mail from './en/mail.json';
import media from './en/media.json';
import message from './en/message.json';
import notifications from './en/notifications.json';
import security from './en/security.json';
import settings from './en/settings.json';
import vault from './en/vault.json';

const en = {
    common,
    aliases,
    auth,
    billing,
    chat,
    compose,
    contacts,
    export: exportStrings,
    files,
    groups,
    mail,
    media,
    message,
    notifications,
    security,
    settings,
    vault,
};

/** One namespace per area, `common` first. */
export const NAMESPACES = Object.keys(en);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    resources: { en },
    lng: 'en',
    ns: NAMESPACES,
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // Strings are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
});
