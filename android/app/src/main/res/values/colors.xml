<resources>
    <color name="lastdrop_background">#FAF7F5</color>
    <color name="lastdrop_primary">#7A2E5C</color>
</resources>
