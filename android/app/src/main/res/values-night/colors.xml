<resources>
    <color name="primary">#E9B3D6</color>
    <color name="background">#121013</color>
</resources>
