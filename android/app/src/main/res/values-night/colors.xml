<resources>
    <color name="lastdrop_background">#141014</color>
    <color name="lastdrop_primary">#E3A6CA</color>
</resources>
