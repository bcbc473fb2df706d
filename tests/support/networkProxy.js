import { once } from 'node:events';
import net from 'node:net';
import { pipeline, Transform } from 'node:stream';

function createFilter(shouldForward) {
    return new Transform({
        transform: (chunk, encoding, callback) => callback(null, shouldForward(chunk) ? chunk : undefined),
    });
}

/** Starts a loopback TCP proxy to `host:port` that can simulate network faults. */
export async function startNetworkProxy({ host, port }) {
    const clients = new Set();
    let fault = null;
    let interruptedRequestPrefix = null;

    function forwardConnection(client) {
        let isInterrupted = false;

        function shouldForwardRequest(chunk) {
            if (interruptedRequestPrefix && chunk.indexOf(interruptedRequestPrefix) === 0) {
                interruptedRequestPrefix = null;
                isInterrupted = true;
            }
            return true;
        }

        function shouldForwardResponse() {
            if (isInterrupted) {
                client.destroy();
            }
            return !isInterrupted && fault !== 'responsesDropped';
        }

        clients.add(client);
        // Without `allowHalfOpen`, the server's FIN closes `upstream`, and `pipeline` discards the undelivered response.
        const upstream = net.connect({ host, port, noDelay: true, allowHalfOpen: true });
        const streams = [client, createFilter(shouldForwardRequest), upstream, createFilter(shouldForwardResponse), client];
        pipeline(streams, () => clients.delete(client));
    }

    function setFault(nextFault) {
        fault = nextFault;
        clients.forEach(client => client.destroy());
    }

    const server = net.createServer({ noDelay: true }, client =>
        fault === 'disconnected' ? client.destroy() : forwardConnection(client),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        url: `http://127.0.0.1:${server.address().port}`,
        /** Closes every connection and refuses new ones. */
        disconnect: () => setFault('disconnected'),
        /** Forwards requests, and discards responses, acknowledgements and events. */
        dropResponses() {
            fault = 'responsesDropped';
        },
        /** Forwards the next request that starts with `requestPrefix` ("POST /mail/send"), and closes its connection on the response. */
        loseNextResponse(requestPrefix) {
            interruptedRequestPrefix = requestPrefix;
        },
        /** Closes every connection and forwards new ones. */
        restore: () => setFault(null),
        close() {
            setFault('disconnected');
            server.close();
        },
    };
}
