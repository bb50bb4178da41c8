<resources>
    <!-- The same values as in src/constants/colors.js. -->
    <color name="bar">#143F45</color>
    <color name="action">#0F5F65</color>
</resources>
