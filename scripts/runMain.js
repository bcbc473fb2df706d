/** Runs a script's `main`, and reports a failure as one line and exit code 1. */
export function runMain(main) {
    main().catch(error => {
        console.error(error.message);
        process.exitCode = 1;
    });
}
