<resources>
    <string name="app_name">Tallycrate</string>
</resources>
