import sys

from petalfall.cli import main

sys.exit(main())
