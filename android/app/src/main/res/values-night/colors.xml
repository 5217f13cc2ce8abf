<resources>
    <color name="bootsplash_background">#16110e</color>
    <color name="accent">#f0937f</color>
</resources>
