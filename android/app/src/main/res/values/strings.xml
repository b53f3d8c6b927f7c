<resources>
    <string name="app_name">Reachdeck</string>
</resources>
