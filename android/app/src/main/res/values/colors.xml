<resources>
    <color name="accent">#14734B</color>
    <color name="background">#F4F4F4</color>
    <color name="ic_launcher_background">#292B2D</color>
</resources>
