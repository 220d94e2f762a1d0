<resources>
    <color name="accent">#087A4B</color>
    <color name="background">#F6F7F8</color>
</resources>
