import MessageText from './MessageText';

/** The content of a bubble, below the sender's name and the quote. */
export default function MessageBody({ message }) {
    return <MessageText message={message} />;
}
