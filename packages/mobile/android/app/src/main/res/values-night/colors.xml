<resources>
    <color name="page">#1C1C1E</color>
    <color name="accent">#0A84FF</color>
</resources>
