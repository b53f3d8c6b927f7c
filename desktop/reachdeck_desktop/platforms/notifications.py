"""Desktop notifications, through each platform's own command."""

import asyncio
import contextlib
import html
import os
import subprocess
import sys

COMMAND_TIMEOUT_SECONDS = 10

# The scripts are constants, and read the text from the environment, so it is never run as code.
MACOS_SCRIPT = """
ObjC.import('stdlib');
const app = Application.currentApplication();
app.includeStandardAdditions = true;
app.displayNotification($.getenv('NOTIFICATION_MESSAGE'), {
  withTitle: $.getenv('NOTIFICATION_TITLE'),
});
"""
WINDOWS_SCRIPT = """
Add-Type -AssemblyName System.Windows.Forms, System.Drawing
$icon = New-Object System.Windows.Forms.NotifyIcon
$icon.Icon = [System.Drawing.SystemIcons]::Information
$icon.Visible = $true
$icon.ShowBalloonTip(5000, $env:NOTIFICATION_TITLE, $env:NOTIFICATION_MESSAGE, 'Info')
Start-Sleep -Seconds 6
$icon.Dispose()
"""


def build_command(platform: str, title: str, message: str) -> list[str]:
    if platform == "darwin":
        return ["osascript", "-l", "JavaScript", "-e", MACOS_SCRIPT]
    if platform == "win32":
        return ["powershell.exe", "-NoProfile", "-NonInteractive", "-Command", WINDOWS_SCRIPT]
    # Notification servers read the body as markup.
    return ["notify-send", "--app-name=Reachdeck", "--", title, html.escape(message, quote=False)]


async def show_notification(title: str, message: str) -> None:
    """Do nothing on a computer that can't show notifications. The access log is the record."""
    with contextlib.suppress(OSError, subprocess.TimeoutExpired):
        await asyncio.to_thread(
            subprocess.run,
            build_command(sys.platform, title, message),
            env={**os.environ, "NOTIFICATION_TITLE": title, "NOTIFICATION_MESSAGE": message},
            stdin=subprocess.DEVNULL,
            capture_output=True,
            timeout=COMMAND_TIMEOUT_SECONDS,
        )
