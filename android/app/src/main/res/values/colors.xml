<resources>
    <color name="bootsplash_background">#ffffff</color>
    <color name="brand">#d63c00</color>
    <color name="page">#f6f7f9</color>
</resources>
