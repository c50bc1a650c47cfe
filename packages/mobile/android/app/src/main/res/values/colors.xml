<resources>
    <color name="page">#FCFCFC</color>
    <color name="accent">#007AFF</color>
    <color name="icon_background">#007AFF</color>
</resources>
