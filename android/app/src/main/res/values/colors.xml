<resources>
    <color name="bootsplash_background">#faf6f0</color>
    <color name="accent">#a8382b</color>
    <color name="ic_launcher_background">#a8382b</color>
</resources>
