"""Script that makes stdin the controlling terminal and replaces itself with a login shell.

It is a separate process because `preexec_fn` can deadlock in a parent that has threads.
"""

import os
import signal
import sys

assert sys.platform != "win32"

# Ignored signals stay ignored across exec: Python ignores the last two, and `nohup` or a
# background start ignores the others.
INHERITED_SIGNALS = (signal.SIGHUP, signal.SIGINT, signal.SIGQUIT, signal.SIGPIPE, signal.SIGXFSZ)

if __name__ == "__main__":
    shell_path = sys.argv[1]
    os.login_tty(0)
    for signal_number in INHERITED_SIGNALS:
        signal.signal(signal_number, signal.SIG_DFL)
    # A leading hyphen in argv[0] selects login mode in every shell.
    os.execv(shell_path, [f"-{os.path.basename(shell_path)}"])
