<resources>
    <color name="page">#0A0E1A</color>
    <color name="accent">#34D399</color>
</resources>
