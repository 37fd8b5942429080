<resources>
    <color name="page">#F4F5F7</color>
    <color name="accent">#047857</color>
    <color name="icon_background">#34D399</color>
</resources>
