<resources>
    <!-- `background` in src/theme/colors.ts. -->
    <color name="background">#F2F2F7</color>
</resources>
