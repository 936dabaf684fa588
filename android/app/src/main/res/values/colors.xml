<resources>
    <color name="icon_background">#0E2A5C</color>
    <color name="window_background">#F4F6F9</color>
    <color name="brand">#0E5FD8</color>
</resources>
