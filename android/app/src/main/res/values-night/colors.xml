<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#0D171B</color>
    <color name="app_primary">#7CD0E3</color>
</resources>
