<resources>
    <color name="accent">#74E1A0</color>
    <color name="background">#141618</color>
</resources>
