<resources>

    <!-- From Android 12, the system draws the launcher icon on the window's background colour. -->
    <style name="LaunchTheme" parent="AppTheme" />

</resources>
