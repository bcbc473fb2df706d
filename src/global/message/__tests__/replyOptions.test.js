import { canReplyAll, findReplyTarget } from '../replyOptions';

test.each([
    [['Robin+shop@letterlock.test'], false],
    [['robin@letterlock.test', 'mara@example.com'], false],
    [['robin@letterlock.test', 'jonas@example.com'], true],
    [['list@example.com'], true],
])('for mail from mara@example.com to %j, canReplyAll is %s', (addresses, expected) => {
    const message = {
        from: { address: 'mara@example.com' },
        deliveredTo: 'robin@letterlock.test',
        content: { to: addresses.map(address => ({ address })), cc: [] },
    };

    expect(canReplyAll(message)).toBe(expected);
});

test('a reply skips the failure notice at the end of a thread', () => {
    const messages = ['robin@letterlock.test', 'mailer-daemon@letterlock.test'].map(address => ({
        from: { address },
        content: {},
    }));

    expect(findReplyTarget(messages)).toBe(messages[0]);
});
