<resources>
    <color name="plum">#6B2456</color>
    <color name="primary">#6B2456</color>
    <color name="background">#FBF9F7</color>
</resources>
