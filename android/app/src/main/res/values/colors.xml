<!-- The same values as in src/assets/theme. -->
<resources>
    <color name="accent_dark">#3549B8</color>
    <color name="accent_light">#6A84F0</color>
    <color name="accent_text">#9DB0FF</color>
    <color name="background">#0E1226</color>
</resources>
