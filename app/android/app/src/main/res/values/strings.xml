<resources>
    <string name="app_name">Dispensary Inventory</string>
</resources>
