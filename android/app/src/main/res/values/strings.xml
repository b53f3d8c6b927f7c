<resources>
    <string name="app_name">Reachdeck</string>
    <string name="screen_share_channel">Screen sharing</string>
    <string name="screen_share_title">Sharing this app with your devices</string>
</resources>
