from letterlock.cli import main

main()
