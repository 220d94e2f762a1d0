<resources>
    <color name="accent">#53EFAE</color>
    <color name="background">#15131D</color>
</resources>
