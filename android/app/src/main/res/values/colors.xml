<resources>
    <color name="primary">#0E7490</color>
    <color name="background">#ECFEFF</color>
</resources>
