<resources>
    <color name="navy">#133E87</color>
    <color name="ground_start">#FFFFFF</color>
    <color name="ground_middle">#D8F8FB</color>
    <color name="ground_end">#B1F0F7</color>
</resources>
