<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark light" />
        <title>Join a group on Letterlock</title>
        <style nonce="{{ nonce }}">
            body {
                display: grid;
                place-items: center;
                min-height: 100vh;
                margin: 0;
                background: #17191d;
                color: #a6aeb8;
                font: 16px/1.4 system-ui, sans-serif;
                text-align: center;
                text-wrap: balance;
            }
            main {
                max-width: 20rem;
                padding: 1.5rem;
            }
            h1 {
                color: #eceff2;
                font-size: 1.5rem;
            }
            a {
                display: block;
                margin: 2rem 0;
                padding: 1rem;
                border-radius: 2rem;
                background: #4fd1be;
                color: #06231f;
                font-weight: 600;
                text-decoration: none;
            }
            small {
                display: block;
            }
            @media (prefers-color-scheme: light) {
                body {
                    background: #ffffff;
                    color: #55606a;
                }
                h1 {
                    color: #15191c;
                }
                a {
                    background: #09705f;
                    color: #ffffff;
                }
            }
        </style>
    </head>
    <body>
        <main>
            <svg width="80" height="80" viewBox="0 0 96 96" role="img" aria-label="Letterlock">
                <rect width="96" height="96" rx="24" fill="#0e5c53" />
                <rect x="16" y="25" width="64" height="46" rx="8" fill="#4fd1be" />
                <path d="M18.4 27.3A8 8 0 0 1 24 25h48a8 8 0 0 1 5.6 2.3L48 55z" fill="#c9f5ec" />
                <circle cx="48" cy="51" r="12.5" fill="#06231f" />
                <path d="M48 44a4 4 0 0 1 2 7.5l1.2 6h-6.4l1.2-6a4 4 0 0 1 2-7.5z" fill="#c9f5ec" />
            </svg>
            <h1>You’re invited to a group</h1>
            <p>Its name and messages are end-to-end encrypted, so only the app can show them.</p>
            <a id="app-link" href="letterlock://join/{{ token }}">Open in Letterlock</a>
            <small>Nothing happens? Install Letterlock first. You can also copy this page’s address and enter it in the app under Chats, Scan QR code.</small>
        </main>
        <script nonce="{{ nonce }}">
            // The fragment holds the invite's secret. It never reaches the server, so only the browser can append it.
            document.getElementById('app-link').href += location.hash;
        </script>
    </body>
</html>
