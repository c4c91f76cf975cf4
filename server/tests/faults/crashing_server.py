"""Runs the CLI, and sends itself SIGKILL right after the step that CRASH_STEP names."""

import os
import signal

from sqlalchemy import event
from sqlalchemy.orm import Session

from petalfall.cli import main
from petalfall.media.storage import MediaStorage


def kill_process(*_):
    os.kill(os.getpid(), signal.SIGKILL)


def kill_after_method(owner, name):
    method = getattr(owner, name)
    setattr(owner, name, lambda *arguments: kill_process(method(*arguments)))


if __name__ == "__main__":
    step = os.environ["CRASH_STEP"]
    if hasattr(MediaStorage, step):
        kill_after_method(MediaStorage, step)
    else:
        event.listen(Session, f"after_{step}", kill_process)
    main()
