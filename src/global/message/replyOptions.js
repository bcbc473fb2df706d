import { getMailboxAddress } from '~/global/addresses';

const FAILURE_NOTICE_SENDER = /^mailer-daemon@/i;

/** Returns the latest readable one of `messages`, skipping delivery failure notices, whose sender accepts no reply. */
export function findReplyTarget(messages) {
    const readableMessages = messages.filter(message => message.content);
    return readableMessages.findLast(({ from }) => !FAILURE_NOTICE_SENDER.test(from.address)) ?? readableMessages.at(-1);
}

/** Returns whether Reply all has more recipients than Reply. Bcc and list mail does not name the receiving address. */
export function canReplyAll({ content, from, isOutgoing, deliveredTo }) {
    if (isOutgoing) {
        return content.cc.length > 0;
    }
    const participants = [from.address, deliveredTo].map(getMailboxAddress);
    return [...content.to, ...content.cc].some(
        ({ address }) => address && !participants.includes(getMailboxAddress(address)),
    );
}
