<resources>
    <color name="window_background">#0C1015</color>
    <color name="brand">#6AA5FF</color>
</resources>
