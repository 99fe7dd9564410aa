<resources>
    <color name="surface">#FFFFFF</color>
    <color name="accent_text">#B05400</color>
</resources>
