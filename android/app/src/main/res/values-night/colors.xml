<resources>
    <!-- `background` in src/theme/colors.ts. -->
    <color name="background">#1C1C1E</color>
</resources>
