<resources>
    <color name="icon_background">#FFD633</color>
    <color name="page">#F2F2F6</color>
</resources>
