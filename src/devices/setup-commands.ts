export const COMPUTER_PLATFORMS = ['macos', 'windows', 'linux'] as const;
export const SETUP_STEPS = [
  'install',
  'login',
  'serve',
  'status',
  'startAtLogin',
] as const;

export type ComputerPlatform = (typeof COMPUTER_PLATFORMS)[number];
export type SetupStepName = (typeof SETUP_STEPS)[number];

const LAUNCH_AGENT_COMMAND = `mkdir -p ~/Library/LaunchAgents
plist=~/Library/LaunchAgents/app.reachdeck.desktop.plist
cat > "$plist" <<EOF
<plist version="1.0"><dict>
<key>Label</key><string>app.reachdeck.desktop</string>
<key>ProgramArguments</key>
<array><string>$HOME/.local/bin/reachdeck</string><string>serve</string></array>
<key>RunAtLoad</key><true/>
<key>KeepAlive</key><dict><key>SuccessfulExit</key><false/></dict>
<key>ProcessType</key><string>Interactive</string>
</dict></plist>
EOF
launchctl bootstrap "gui/$(id -u)" "$plist"`;

// A task's default priority, 7, is below normal for both CPU and disk.
const LOGON_TASK_COMMAND = `$arguments = '--headless "{0}\\.local\\bin\\reachdeck.exe" serve' -f $HOME
$action = New-ScheduledTaskAction -Execute conhost.exe -Argument $arguments
$trigger = New-ScheduledTaskTrigger -AtLogOn -User $env:USERNAME
$settings = New-ScheduledTaskSettingsSet -Priority 4 -ExecutionTimeLimit 0 -AllowStartIfOnBatteries -DontStopIfGoingOnBatteries
Register-ScheduledTask Reachdeck -Action $action -Trigger $trigger -Settings $settings
Start-ScheduledTask Reachdeck`;

// PartOf stops the client with the session, so that the next one passes it new display variables.
const SYSTEMD_UNIT_COMMAND = `mkdir -p ~/.config/systemd/user
cat > ~/.config/systemd/user/reachdeck.service <<EOF
[Unit]
After=graphical-session.target
PartOf=graphical-session.target
[Service]
ExecStart=%h/.local/bin/reachdeck serve
Restart=on-failure
RestartSec=10
[Install]
WantedBy=graphical-session.target
EOF
systemctl --user enable --now reachdeck`;

/** docs/desktop-client.md shows the same commands. */
const START_AT_LOGIN_COMMANDS: Record<ComputerPlatform, string> = {
  macos: LAUNCH_AGENT_COMMAND,
  windows: LOGON_TASK_COMMAND,
  linux: SYSTEMD_UNIT_COMMAND,
};

/** Quotes `value` as one argument of the platform's shell, unless it needs no quoting. */
function quoteArgument(value: string, platform: ComputerPlatform): string {
  if (/^\w[\w@+:./-]*$/.test(value)) {
    return value;
  }
  // PowerShell also reads typographic quotes as quotes, and escapes each by doubling it.
  return platform === 'windows'
    ? `'${value.replace(/['‘’‚‛]/g, '$&$&')}'`
    : `'${value.replaceAll("'", "'\\''")}'`;
}

/** Returns the commands that add a computer to the account. */
export function getSetupCommands(
  platform: ComputerPlatform,
  hubUrl: string,
  email: string,
): Record<SetupStepName, string> {
  return {
    install: 'pipx install ./desktop',
    login: `reachdeck login --hub ${quoteArgument(hubUrl, platform)} --email ${quoteArgument(email, platform)}`,
    serve: 'reachdeck serve',
    status: 'reachdeck status',
    startAtLogin: START_AT_LOGIN_COMMANDS[platform],
  };
}
